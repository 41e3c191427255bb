"""Finds a page's visible annotations and where their appearances go (ISO 32000-1, 12.5.5)."""

from dataclasses import dataclass

from pypdf import Transformation
from pypdf.generic import DictionaryObject, NameObject, StreamObject

from liasse.pdf.normalization.fields import get_appearance_state
from liasse.pdf.normalization.layers import Layers
from liasse.pdf.normalization.objects import (
    Rectangle,
    get_dictionary,
    get_entry,
    get_list,
    get_number,
    get_numbers,
    get_rectangle,
)

_HIDDEN_FLAG, _NO_ROTATE_FLAG, _NO_VIEW_FLAG = 1 << 1, 1 << 4, 1 << 5


@dataclass(frozen=True)
class PlacedAppearance:
    form: StreamObject
    transformation: Transformation
    is_highlight: bool


def list_visible_annotations(page: DictionaryObject, layers: Layers) -> list[DictionaryObject]:
    return [
        annotation
        for annotation in get_list(page, "/Annots")
        if isinstance(annotation, DictionaryObject)
        and get_entry(annotation, "/Subtype") != "/Popup"
        and (get_entry(annotation, "/Subtype") != "/Link" or "/AP" in annotation)
        and not int(get_number(annotation, "/F")) & (_HIDDEN_FLAG | _NO_VIEW_FLAG)
        and layers.is_visible(get_entry(annotation, "/OC"))
    ]


def place_appearance(
    annotation: DictionaryObject, page_rotation: int, form_resources: DictionaryObject
) -> PlacedAppearance | None:
    """`form_resources` are the AcroForm's defaults, for an appearance that has none."""
    rectangle = get_rectangle(annotation, "/Rect")
    form = select_appearance(annotation)
    bounding_box = None if form is None else _get_transformed_bounding_box(form)
    if rectangle is None or form is None or bounding_box is None:
        return None
    form[NameObject("/Subtype")] = NameObject("/Form")
    form.setdefault(NameObject("/Resources"), form_resources)

    left, bottom, right, top = rectangle
    box_left, box_bottom, box_right, box_top = bounding_box
    keeps_upright = int(get_number(annotation, "/F")) & _NO_ROTATE_FLAG
    # An annotation that ignores the page's rotation pivots on its upper left corner.
    transformation = (
        Transformation()
        .translate(-box_left, -box_top)
        .scale((right - left) / (box_right - box_left), (top - bottom) / (box_top - box_bottom))
        .rotate(page_rotation if keeps_upright else 0)
        .translate(left, top)
    )
    return PlacedAppearance(form, transformation, get_entry(annotation, "/Subtype") == "/Highlight")


def select_appearance(annotation: DictionaryObject) -> StreamObject | None:
    appearance = get_entry(get_dictionary(annotation, "/AP"), "/N")
    if isinstance(appearance, DictionaryObject) and not isinstance(appearance, StreamObject):
        appearance = get_entry(appearance, get_appearance_state(annotation))
    return appearance if isinstance(appearance, StreamObject) else None


def _get_transformed_bounding_box(form: StreamObject) -> Rectangle | None:
    box = get_rectangle(form, "/BBox")
    if box is None:
        return None
    matrix = get_numbers(form, "/Matrix")
    a, b, c, d, e, f = matrix if len(matrix) == 6 else (1, 0, 0, 1, 0, 0)
    corners = [(x, y) for x in box[0::2] for y in box[1::2]]
    xs, ys = [a * x + c * y + e for x, y in corners], [b * x + d * y + f for x, y in corners]
    return (min(xs), min(ys), max(xs), max(ys)) if min(xs) < max(xs) and min(ys) < max(ys) else None
