from io import BytesIO
from uuid import uuid4

from PIL import Image
from reportlab.pdfgen.canvas import Canvas


def create_text_pdf(page_count=1, password=None):
    """A PDF with a text layer, no recognizable type, and content that differs on each call."""
    output = BytesIO()
    canvas = Canvas(output, encrypt=password)
    for _ in range(page_count):
        canvas.drawString(72, 740, f"Notes {uuid4()}")
        for line_index in range(12):
            canvas.drawString(
                72, 700 - 20 * line_index, "Quelques lignes de texte sans importance."
            )
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def create_image(image_format="JPEG", size=(300, 400), color="navy"):
    output = BytesIO()
    Image.new("RGB", size, color).save(output, image_format)
    return output.getvalue()
