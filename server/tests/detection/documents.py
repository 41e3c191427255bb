"""Builds small text PDFs. In a row, " | " separates columns, and "# " marks a heading."""

from datetime import date
from io import BytesIO

from reportlab.pdfgen.canvas import Canvas

from liasse.detection.reader import detect_from_text_layer
from liasse.detection.result import Detection

TODAY = date(2027, 1, 20)
PAGE_BREAK = "\f"

BILL = ("EDF", "# Votre facture d’électricité", "Compteur Linky : consommation de 412 kWh")
PAYSLIP = ("# Bulletin de paie", "Salaire de base 2 400,00", "Montant net social 1 872,00")
TAX_NOTICE = (
    "Direction générale des finances publiques",
    "# Avis d’impôt 2026",
    "Impôt sur les revenus de 2025",
    "Revenu fiscal de référence | 28 410",
)
RENT_RECEIPT = ("# Quittance de loyer", "Le bailleur a reçu du locataire le loyer et les charges.")
STATEMENT_LINES = (
    "Date | Libellé | Débit | Crédit",
    "05/12 | PRLV SEPA EDF facture du 20/11/2026 | 74,10",
    "06/12 | PRLV SEPA Orange forfait mobile | 19,99",
    "09/12 | VIR Société Générale | 200,00",
    "15/12 | PRLV DGFIP taxe foncière | 81,00",
)
ID_CARD = ("RÉPUBLIQUE FRANÇAISE", "# CARTE NATIONALE D’IDENTITÉ", "Nationalité française")


def build_pdf(*rows, is_stream_reversed=False, rotation=0):
    output = BytesIO()
    canvas = Canvas(output, pagesize=(842, 842))
    for page in "\n".join(rows).split(PAGE_BREAK):
        cells = [
            (40 + 190 * column_index, 780 - 22 * row_index, text)
            for row_index, row in enumerate(page.split("\n"))
            for column_index, text in enumerate(row.split(" | "))
        ]
        canvas.translate(421, 421)
        canvas.rotate(rotation)
        canvas.translate(-421, -421)
        for x, y, text in reversed(cells) if is_stream_reversed else cells:
            canvas.setFont("Helvetica", 16 if text.startswith("# ") else 10)
            canvas.drawString(x, y, text.removeprefix("# "))
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def detect_rows(*rows, **options):
    return detect_from_text_layer(build_pdf(*rows, **options), TODAY) or Detection()
