import type { errors as en } from '../en/errors';

export const errors: typeof en = {
  network: 'Liasse est injoignable. Vérifiez votre connexion et réessayez.',
  timeout: 'Liasse met trop de temps à répondre. Réessayez.',
  cancelled: 'Le transfert a été annulé.',
  server_unavailable: 'Liasse est indisponible pour le moment. Réessayez dans quelques minutes.',
  unexpected: 'Une erreur est survenue. Réessayez.',

  token_invalid: 'Ce lien a expiré ou a déjà été utilisé.',
  unauthorized: 'Votre session a pris fin. Reconnectez-vous.',
  invalid_credentials: 'L’e-mail ou le mot de passe est incorrect.',
  email_not_verified: 'Confirmez d’abord votre adresse e-mail avec le lien reçu.',
  account_password_incorrect: 'Ce mot de passe est incorrect.',

  quota_connections: 'L’offre gratuite collecte auprès de 5 organismes, en plus des partenaires.',
  quota_banks: 'L’offre gratuite permet de suivre 1 banque.',
  quota_storage: 'Votre coffre est plein. Supprimez des documents ou passez à Premium.',

  receipt_invalid: 'La boutique n’a pas pu confirmer cet achat.',
  receipt_other_account: 'Cet abonnement appartient à un autre compte Liasse.',
  subscription_inactive: 'Cet abonnement a pris fin.',
  trial_already_used:
    'Vous avez déjà profité du mois offert. Premium débutera au premier paiement.',
  store_not_configured:
    'Les achats de cette boutique ne peuvent pas être confirmés pour le moment.',

  file_too_large: 'Ce fichier dépasse 50 Mo.',
  file_type_unsupported: 'Ce format n’est pas accepté. Utilisez un PDF, JPEG, PNG ou HEIC.',
  file_empty: 'Ce fichier est vide.',
  file_unreadable: 'Ce fichier est endommagé ou incomplet.',
  page_limit_exceeded: 'Ce document compte trop de pages.',
  pixel_limit_exceeded: 'Les dimensions de cette image sont trop grandes.',
  local_file_missing: 'Ce fichier n’est plus sur votre téléphone. Ajoutez-le à nouveau.',
  checksum_mismatch: 'Le fichier a été altéré pendant l’envoi. Renvoyez-le.',
  password_required: 'Ce PDF est protégé par un mot de passe.',
  password_incorrect: 'Ce mot de passe n’ouvre pas le PDF.',

  date_in_future: 'La date d’émission ne peut pas être dans le futur.',
  period_in_future: 'Cette période est trop lointaine pour ce document.',
  expiry_before_issue: 'La date d’expiration ne peut pas précéder la date d’émission.',
  issue_after_expiry: 'La date d’émission ne peut pas suivre la date d’expiration.',

  procedure_not_ready: 'Il manque encore des pièces obligatoires.',
  document_forbidden: 'Ce document ne peut pas faire partie de ce dossier.',

  not_found: 'Cet élément n’existe plus.',
  conflict: 'Cet élément a changé entre-temps. Réessayez.',
  validation_failed: 'Certaines informations ne sont pas valides. Vérifiez-les et réessayez.',
  request_too_large: 'Cet envoi est trop volumineux.',
  rate_limited: 'Trop de tentatives. Patientez quelques minutes et réessayez.',
  method_not_allowed: 'Mettez Liasse à jour pour continuer.',
  internal_error: 'Une erreur est survenue de notre côté. Réessayez.',
  service_unavailable: 'Liasse est indisponible pour le moment. Réessayez dans quelques minutes.',
};
