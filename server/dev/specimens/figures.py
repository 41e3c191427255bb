"""Graphic blocks: charts, identity cards, portraits, signatures and matrix codes."""

import math
import random
from dataclasses import dataclass

from dev.specimens.blocks import Content, Panel, Text, draw_stack, split_width
from dev.specimens.page import ColorName, Page

ID_1_ASPECT_RATIO = 85.6 / 54


@dataclass(frozen=True)
class BarChart:
    """One bar for each month up to the issue date; `monthly_values` starts in January."""

    monthly_values: tuple[int, ...]
    height: float = 96

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        baseline = y + self.height - 12
        for index, (left, bar_width) in enumerate(split_width(x, width, [1] * 12, gap=6)):
            month = f"issued[{index - 12}m]"
            value = self.monthly_values[int(f"{{{month}:M}}".format_map(page.values)) - 1]
            bar_height = (self.height - 24) * value / max(self.monthly_values)
            fill: ColorName = "accent" if index == 11 else "light"
            page.draw_rectangle(left, baseline - bar_height, bar_width, bar_height, fill=fill)
            for label, top in ((str(value), -bar_height - 10), (f"{{{month}:MMM}}", 2)):
                Text(label, 6.5, "muted", "center").draw_on_page(
                    page, left, baseline + top, bar_width
                )
        return self.height


@dataclass(frozen=True)
class Card:
    """A centred card with a guilloche background and a machine-readable zone at the bottom."""

    content: Content
    machine_readable_zone: str = ""
    width: float = 470
    aspect_ratio: float = ID_1_ASPECT_RATIO

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        left = x + (width - self.width) / 2
        height = self.width / self.aspect_ratio
        page.draw_rectangle(left, y, self.width, height, fill="tint", stroke="border", radius=16)
        for index in range(2, int(height / 12) - 1):
            wave = [
                (left + self.width * step / 40, y + index * 12 + 9 * math.sin(step / 3 + index / 2))
                for step in range(41)
            ]
            page.draw_polyline(wave, "white", 0.9)
        draw_stack(self.content, page, left + 18, y + 14, self.width - 36, spacing=6)
        if zone := self.machine_readable_zone.format_map(page.values):
            lines = zone.split("\n")
            # A Courier glyph is 0.6 em wide.
            size = (self.width - 40) / (0.6 * len(lines[0]))
            panel = Panel([Text(zone, size, align="center", font="Courier")], "white", padding=6)
            top = y + height - len(lines) * size * 1.35 - 20
            panel.draw_on_page(page, left + 8, top, self.width - 16)
        return height


@dataclass(frozen=True)
class Portrait:
    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        unit = width / 35
        page.draw_rectangle(x, y, width, 45 * unit, fill="light", radius=4)
        for left, top, shape_width, shape_height, radius in (
            (10, 8, 15, 19, 7.5),
            (4, 29, 27, 16, 8),
            (4, 37, 27, 8, 0),
        ):
            page.draw_rectangle(
                x + left * unit,
                y + top * unit,
                shape_width * unit,
                shape_height * unit,
                fill="muted",
                radius=radius * unit,
            )
        return 45 * unit


@dataclass(frozen=True)
class Signature:
    frequency: float = 1

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        points = []
        for step in range(110):
            angle = step * self.frequency / 3
            amplitude = 15 * math.exp(-step / 55) * (1 + 0.5 * math.sin(angle / 2.3))
            left = 8 + step * 0.8 + 6 * math.cos(angle)
            points.append((x + left, y + 20 - step / 14 + amplitude * math.sin(angle)))
        page.draw_polyline(points, "accent", 0.9)
        return 38


@dataclass(frozen=True)
class MatrixCode:
    """Has the look of a 2D-Doc code and encodes nothing."""

    size: float = 56

    def draw_on_page(self, page: Page, x: float, y: float, width: float) -> float:
        generator = random.Random(0)
        module = self.size / 16
        for row in range(16):
            for column in range(16):
                if column == 0 or row == 15 or generator.random() < 0.45:
                    page.draw_rectangle(
                        x + column * module, y + row * module, module, module, fill="text"
                    )
        return self.size
