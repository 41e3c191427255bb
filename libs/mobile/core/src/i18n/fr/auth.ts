import type { auth as en } from '../en/auth';

export const auth: typeof en = {
  email: 'E-mail',
  password: 'Mot de passe',
  emailInvalid: 'Saisissez une adresse comme nom@exemple.fr.',
  passwordTooShort: 'Utilisez au moins 10 caractères.',
  passwordTooLong: 'Utilisez au plus 128 caractères.',
  welcome: {
    title: 'Les bons papiers, prêts au bon moment.',
    message:
      'Gardez vos documents dans un coffre hébergé en France, et composez un dossier complet en un geste.',
  },
  signedOut: {
    expired: 'Votre session a expiré. Reconnectez-vous pour ouvrir votre coffre.',
    pin_attempts: 'Trop de codes erronés. Reconnectez-vous pour en choisir un nouveau.',
    pin_forgotten: 'Reconnectez-vous pour choisir un nouveau code.',
  },
  signUp: {
    title: 'Créer un compte',
    message: 'Un coffre gratuit de 5 Go, hébergé en France.',
    fullName: 'Prénom et nom (facultatif)',
    fullNameHint: 'Ils figureront sur vos dossiers.',
    passwordHint: '10 caractères minimum. Quelques mots suffisent.',
    submit: 'Créer mon compte',
  },
  checkEmail: {
    title: 'Consultez votre messagerie',
    message: 'Ouvrez le lien envoyé à {{email}}, puis revenez ici.',
    hint: 'Rien reçu ? Regardez dans vos indésirables.',
    resend: 'Renvoyer le lien',
    resent: 'Un nouveau lien vous a été envoyé.',
    notVerified: 'Votre adresse n’est pas encore confirmée. Ouvrez d’abord le lien reçu.',
  },
  signIn: {
    title: 'Se connecter',
    message: 'Vos papiers vous attendent.',
    forgotPassword: 'Mot de passe oublié ?',
  },
  forgotPassword: {
    title: 'Mot de passe oublié',
    message: 'Saisissez votre adresse pour recevoir un lien et choisir un nouveau mot de passe.',
    submit: 'Envoyer le lien',
    sent: 'Si {{email}} correspond à un compte, un lien vient d’y être envoyé pour choisir un nouveau mot de passe.',
    backToSignIn: 'Retour à la connexion',
  },
  signOut: {
    title: 'Se déconnecter ?',
    kept: 'Vos documents restent dans votre coffre.',
    removed: 'Les copies et les rappels sont effacés de ce téléphone.',
    waiting_one: '{{count}} envoi n’est pas arrivé dans votre coffre et sera perdu.',
    waiting_other: '{{count}} envois ne sont pas arrivés dans votre coffre et seront perdus.',
    confirm: 'Se déconnecter',
    confirmAnyway: 'Se déconnecter quand même',
  },
};
