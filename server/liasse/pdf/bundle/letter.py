"""The power of attorney letter, to print and sign."""

from datetime import date
from io import BytesIO

from reportlab.pdfgen.canvas import Canvas

from liasse.pdf.bundle.request import PostalItemKind, PowerOfAttorney
from liasse.pdf.bundle.typography import (
    BODY_FONT,
    DISPLAY_FONT,
    DIVIDER_COLOR,
    MARGIN,
    MUTED_COLOR,
    PAGE_HEIGHT,
    RIGHT_EDGE,
    STRONG_FONT,
    TEXT_WIDTH,
    clean_text,
    create_canvas,
    draw_divider,
    draw_text,
    format_french_date,
    has_unprintable_letters,
    wrap_text,
)

LETTER_SECTION_TITLE = "Procuration"
LETTER_TITLE = "Lettre à signer"

_FONT_SIZE = 11
_LINE_HEIGHT = 17
_SIGNATURE_WIDTH = 240
_SIGNATURE_HEIGHT = 88
_DOTTED_LINE = "." * 60
_ITEM_NAMES = {
    PostalItemKind.LETTER: ("d’une lettre recommandée", "la lettre recommandée", "adressée"),
    PostalItemKind.PARCEL: ("d’un colis", "le colis", "adressé"),
}


def draw_letter(form: PowerOfAttorney, written_on: date) -> bytes:
    output = BytesIO()
    canvas = create_canvas(output)
    subject, item, addressed = _ITEM_NAMES[form.item_kind]
    name = _format_value(form.principal_name)
    address = ", ".join(filter(None, map(_clean_address_line, form.principal_address.splitlines())))
    location = _add_preposition(_format_value(form.town))
    number = f" n°\u00a0{_format_value(form.tracking_number)}" if form.tracking_number else ""

    y = PAGE_HEIGHT - 104
    draw_text(canvas, "Procuration", MARGIN, y, DISPLAY_FONT, 30)
    draw_text(canvas, f"pour le retrait {subject}", MARGIN, y - 26, BODY_FONT, 15, MUTED_COLOR)
    draw_divider(canvas, y - 48)
    y -= 84
    for text, font in (
        ("Je soussigné(e),", BODY_FONT),
        (f"{name},", STRONG_FONT),
        (f"demeurant {address},", BODY_FONT),
        ("", BODY_FONT),
        ("donne procuration à", BODY_FONT),
        (_format_value(form.proxy_name), STRONG_FONT),
        ("", BODY_FONT),
        (
            f"pour retirer en mon nom {item}{number} qui m’est {addressed}, "
            "et pour signer tout document nécessaire à sa remise.",
            BODY_FONT,
        ),
        ("", BODY_FONT),
        (
            "La présente procuration ne vaut que pour ce retrait. Mon mandataire présentera "
            "sa propre pièce d’identité, la mienne ou sa copie, ainsi que l’avis de passage.",
            BODY_FONT,
        ),
        ("", BODY_FONT),
        (f"Fait {location}, le {format_french_date(written_on)}.", BODY_FONT),
    ):
        for line in wrap_text(text, font, _FONT_SIZE, TEXT_WIDTH) or [""]:
            draw_text(canvas, line, MARGIN, y, font, _FONT_SIZE)
            y -= _LINE_HEIGHT
    _draw_signature_box(canvas, y - 24)
    draw_text(
        canvas,
        "Pièce jointe\u00a0: copie de ma pièce d’identité",
        MARGIN,
        48,
        size=9,
        color=MUTED_COLOR,
    )
    canvas.save()
    return output.getvalue()


def _format_value(text: str) -> str:
    """A value that the font cannot print whole is left for the signer to write by hand."""
    return _DOTTED_LINE if has_unprintable_letters(text) else clean_text(text)


def _clean_address_line(line: str) -> str:
    return _format_value(line).strip(", ")


def _add_preposition(town: str) -> str:
    """Contract the preposition with the town's article: "au Havre", "aux Sables-d’Olonne"."""
    article, _, rest = town.partition(" ")
    preposition = {"le": "au", "les": "aux"}.get(article.lower())
    return f"{preposition} {rest}" if preposition and rest else f"à {town}"


def _draw_signature_box(canvas: Canvas, top: float) -> None:
    left = RIGHT_EDGE - _SIGNATURE_WIDTH
    draw_text(canvas, "Signature du mandant", left, top, STRONG_FONT, _FONT_SIZE)
    hint = "précédée de la mention «\u00a0Bon pour pouvoir\u00a0»"
    draw_text(canvas, hint, left, top - 15, BODY_FONT, 9, MUTED_COLOR)
    canvas.setStrokeColor(DIVIDER_COLOR)
    canvas.roundRect(left, top - 26 - _SIGNATURE_HEIGHT, _SIGNATURE_WIDTH, _SIGNATURE_HEIGHT, 6)
