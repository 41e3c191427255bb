"""A page with a top-left origin, in points, and the protocol of the blocks drawn on it."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Literal, Protocol

from reportlab.lib.colors import Color, HexColor, Whiter, white
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.pdfgen.canvas import Canvas

Font = Literal["Helvetica", "Times-Roman", "Courier"]
ColorName = Literal["text", "muted", "border", "accent", "light", "tint", "white"]
Alignment = Literal["left", "center", "right"]

BOLD_FONTS = {"Helvetica": "Helvetica-Bold", "Times-Roman": "Times-Bold", "Courier": "Courier-Bold"}
ALIGNMENT_FACTORS = {"left": 0, "center": 0.5, "right": 1}
LINE_HEIGHT = 1.35


def build_palette(accent: str) -> dict[ColorName, Color]:
    return {
        "text": HexColor("#1c1f26"),
        "muted": HexColor("#555b66"),
        "border": HexColor("#c3c7cf"),
        "accent": HexColor(accent),
        "light": Whiter(HexColor(accent), 0.28),
        "tint": Whiter(HexColor(accent), 0.09),
        "white": white,
    }


def wrap_line(line: str, font: str, size: float, width: float) -> list[str]:
    """Unlike reportlab's simpleSplit, keeps non-breaking spaces."""
    lines: list[str] = []
    for word in line.split(" "):
        if lines and stringWidth(f"{lines[-1]} {word}", font, size) <= width:
            lines[-1] += f" {word}"
        else:
            lines.append(word)
    return lines


@dataclass
class Page:
    """Drawing is deferred, so that a background can be sized after its content."""

    canvas: Canvas
    height: float
    font: Font
    palette: Mapping[ColorName, Color]
    values: Mapping[str, object]
    operations: list[Callable[[], None]] = field(default_factory=list)

    def draw_text(
        self,
        template: str,
        x: float,
        y: float,
        width: float,
        *,
        size: float,
        bold: bool = False,
        color: ColorName = "text",
        align: Alignment = "left",
        font: Font | None = None,
    ) -> float:
        """Returns the height used. A line of `template` that starts with `*` is bold."""
        regular_font = font or self.font
        lines: list[tuple[str, str]] = []
        for source_line in template.split("\n"):
            is_bold = bold or source_line.startswith("*")
            font_name = BOLD_FONTS[regular_font] if is_bold else regular_font
            for text in source_line.removeprefix("*").format_map(self.values).split("\n"):
                lines += [(line, font_name) for line in wrap_line(text, font_name, size, width)]

        def paint_lines() -> None:
            self.canvas.setFillColor(self.palette[color])
            for index, (line, font_name) in enumerate(lines):
                indent = (width - stringWidth(line, font_name, size)) * ALIGNMENT_FACTORS[align]
                baseline = self.height - y - size * (1 + index * LINE_HEIGHT)
                self.canvas.setFont(font_name, size)
                self.canvas.drawString(x + indent, baseline, line)

        self.operations.append(paint_lines)
        return len(lines) * size * LINE_HEIGHT

    def draw_rectangle(
        self,
        x: float,
        y: float,
        width: float,
        height: float,
        *,
        fill: ColorName | None = None,
        stroke: ColorName | None = None,
        radius: float = 0,
        z_index: int | None = None,
    ) -> None:
        """`z_index` is the position in `operations`; the default is above everything so far."""

        def paint_rectangle() -> None:
            self.canvas.setFillColor(self.palette[fill or "white"])
            self.canvas.setStrokeColor(self.palette[stroke or "white"])
            self.canvas.setLineWidth(0.6)
            bounds = (x, self.height - y - height, width, height)
            if radius:
                self.canvas.roundRect(*bounds, radius, stroke=bool(stroke), fill=bool(fill))
            else:
                self.canvas.rect(*bounds, stroke=bool(stroke), fill=bool(fill))

        self.operations.insert(
            len(self.operations) if z_index is None else z_index, paint_rectangle
        )

    def draw_polyline(
        self, points: Sequence[tuple[float, float]], color: ColorName, line_width: float = 0.5
    ) -> None:
        def paint_polyline() -> None:
            path = self.canvas.beginPath()
            path.moveTo(points[0][0], self.height - points[0][1])
            for x, y in points[1:]:
                path.lineTo(x, self.height - y)
            self.canvas.setStrokeColor(self.palette[color])
            self.canvas.setLineWidth(line_width)
            self.canvas.drawPath(path)

        self.operations.append(paint_polyline)

    def flush_operations(self) -> None:
        for operation in self.operations:
            operation()
        self.canvas.showPage()


class Block(Protocol):
    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        """Draws the block with its top-left corner at (`x`, `y`) and returns its height."""
        ...
