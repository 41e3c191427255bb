"""Text and container blocks. Wherever a block is expected, a string stands for body text."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from dev.specimens.page import Alignment, Block, ColorName, Font, Page

Content = Sequence[Block | str]


def draw_stack(
    content: Content, page: Page, x: float, y: float, width: float, spacing: float = 10
) -> float:
    height = 0.0
    for item in content:
        block = Text(item) if isinstance(item, str) else item
        height += block.draw_on_page(page, x, y + height, width) + spacing
    return max(height - spacing, 0)


def split_width(
    x: float, width: float, weights: Sequence[float], gap: float = 0
) -> list[tuple[float, float]]:
    """Returns the left edge and the width of each column."""
    unit = (width - gap * (len(weights) - 1)) / sum(weights)
    return [
        (x + unit * sum(weights[:index]) + gap * index, unit * weight)
        for index, weight in enumerate(weights)
    ]


@dataclass(frozen=True)
class Text:
    text: str
    size: float = 9.5
    color: ColorName = "text"
    align: Alignment = "left"
    font: Font | None = None

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        return page.draw_text(
            self.text,
            x,
            y,
            width,
            size=self.size,
            color=self.color,
            align=self.align,
            font=self.font,
        )


@dataclass(frozen=True)
class Heading:
    text: str
    size: float = 12
    align: Alignment = "left"
    underlined: bool = False

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        height = page.draw_text(
            self.text, x, y, width, size=self.size, bold=True, color="accent", align=self.align
        )
        if self.underlined:
            page.draw_rectangle(x, y + height + 1, width, 1, fill="accent")
        return height


@dataclass(frozen=True)
class Gap:
    height: float = 12

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        return self.height


@dataclass(frozen=True)
class Columns:
    columns: Sequence[Content]
    weights: Sequence[float] = ()
    spacing: float = 10

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        bounds = split_width(x, width, self.weights or [1] * len(self.columns), gap=16)
        return max(
            draw_stack(content, page, left, y, column_width, self.spacing)
            for content, (left, column_width) in zip(self.columns, bounds, strict=True)
        )


@dataclass(frozen=True)
class Panel:
    content: Content
    fill: ColorName | None = "tint"
    stroke: ColorName | None = None
    radius: float = 4
    padding: float = 11

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        z_index = len(page.operations)
        inset = self.padding
        content_height = draw_stack(self.content, page, x + inset, y + inset, width - 2 * inset, 7)
        height = content_height + 2 * inset
        page.draw_rectangle(
            x,
            y,
            width,
            height,
            fill=self.fill,
            stroke=self.stroke,
            radius=self.radius,
            z_index=z_index,
        )
        return height


@dataclass(frozen=True)
class Banner:
    """A band in the accent colour, with large text on the left and detail on the right."""

    title: str
    detail: str = ""
    size: float = 24

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        title = Text(f"*{self.title}", self.size, "white")
        columns = Columns([[title], [Text(self.detail, 11, "white", "right")]], (3, 2))
        return Panel([columns], fill="accent", padding=16).draw_on_page(page, x, y, width)


@dataclass(frozen=True)
class Fields:
    """One `label|value` pair per line. Above the values, a line may hold several pairs."""

    rows: str
    label_position: Literal["beside", "above"] = "beside"
    size: float = 9.5
    label_ratio: float = 0.5

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        height = 0.0
        for row in self.rows.split("\n"):
            cells = row.split("|")
            labels = [Text(label, self.size, "muted") for label in cells[::2]]
            values = [Text(f"*{value}", self.size) for value in cells[1::2]]
            if self.label_position == "beside":
                columns = Columns([labels, values], (self.label_ratio, 1 - self.label_ratio))
            else:
                captions = [Text(label.text, self.size * 0.75, "muted") for label in labels]
                columns = Columns(list(zip(captions, values, strict=True)), spacing=0)
            height += columns.draw_on_page(page, x, y + height, width) + 3
        return height


@dataclass(frozen=True)
class Table:
    """One row per line, cells separated by `|`, header first. A row starting with `*` is a total.

    The first `text_column_count` columns are aligned left and the others right.
    """

    rows: str
    weights: Sequence[float] = ()
    style: Literal["filled", "ruled", "grid"] = "filled"
    text_column_count: int = 1
    size: float = 8.5

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        rows = self.rows.split("\n")
        bounds = split_width(x, width, self.weights or [1] * len(rows[0].split("|")))
        height = 0.0
        for index, row in enumerate(rows):
            height += self.draw_row(page, row, bounds, y + height, is_header=index == 0)
            page.draw_polyline([(x, y + height), (x + width, y + height)], "border")
        if self.style == "grid":
            for left, column_width in bounds:
                page.draw_rectangle(left, y, column_width, height, stroke="muted")
        return height

    def draw_row(
        self, page: Page, row: str, bounds: list[tuple[float, float]], y: float, *, is_header: bool
    ) -> float:
        z_index = len(page.operations)
        is_inverted = is_header and self.style == "filled"
        is_bold = is_header or row.startswith("*")
        height = 0.0
        for index, cell in enumerate(row.split("|")):
            left, width = bounds[index]
            cell_height = page.draw_text(
                cell,
                left + 5,
                y + 3,
                width - 10,
                size=self.size,
                bold=is_bold,
                color="white" if is_inverted else "text",
                align="left" if index < self.text_column_count else "right",
            )
            height = max(height, cell_height + 6)
        if is_bold:
            fill: ColorName = "accent" if is_inverted else "tint"
            row_width = sum(width for _, width in bounds)
            page.draw_rectangle(bounds[0][0], y, row_width, height, fill=fill, z_index=z_index)
        return height
