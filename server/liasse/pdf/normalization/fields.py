"""Reads form fields and text boxes (ISO 32000-1, 12.7)."""

from enum import IntFlag

from pypdf.generic import ArrayObject, DictionaryObject, StreamObject, create_string_object

from liasse.pdf.normalization.objects import get_dictionary, get_entry

_MAX_FIELD_DEPTH = 32


class FieldFlag(IntFlag):
    MULTILINE = 1 << 12
    PASSWORD = 1 << 13
    RADIO = 1 << 15
    COMB = 1 << 24


def get_field_entry(widget: DictionaryObject, key: str) -> object:
    """Return an entry of a form field, which may be inherited from its ancestors."""
    for _ in range(_MAX_FIELD_DEPTH):
        if not widget or key in widget:
            break
        widget = get_dictionary(widget, "/Parent")
    return get_entry(widget, key)


def get_field_integer(widget: DictionaryObject, key: str) -> int:
    value = get_field_entry(widget, key)
    return int(value) if isinstance(value, int) else 0


def has_field_flag(widget: DictionaryObject, flag: FieldFlag) -> bool:
    return bool(get_field_integer(widget, "/Ff") & flag)


def get_appearance_state(widget: DictionaryObject) -> str:
    state = get_entry(widget, "/AS")
    # The buttons of a radio group share one value, which selects only the one that names it.
    has_states = "/AP" in widget or not has_field_flag(widget, FieldFlag.RADIO)
    return str(state or (has_states and get_field_entry(widget, "/V")) or "/Off")


def get_displayed_text(annotation: DictionaryObject) -> str:
    """Return the text of a text box, text field or choice field, else an empty string."""
    if get_entry(annotation, "/Subtype") == "/FreeText":
        return _convert_to_text(get_entry(annotation, "/Contents"))
    field_type, value = get_field_entry(annotation, "/FT"), get_field_entry(annotation, "/V")
    if field_type == "/Tx" and not has_field_flag(annotation, FieldFlag.PASSWORD):
        return _convert_to_text(value)
    if field_type == "/Ch":
        return ", ".join(_list_selected_labels(annotation, value))
    return ""


def _list_selected_labels(field: DictionaryObject, value: object) -> list[str]:
    # An option is its label, or a pair of the stored value and the label.
    options = [
        [_convert_to_text(part) for part in _list_elements(option)] or [""]
        for option in _list_elements(get_field_entry(field, "/Opt"))
    ]
    values = [_convert_to_text(element) for element in _list_elements(value)]
    # /I tells apart options that store the same value.
    indices = _list_elements(get_field_entry(field, "/I"))
    indexed = [option for index, option in enumerate(options) if index in indices]
    if [option[0] for option in indexed] == values:
        return [option[-1] for option in indexed]
    labels = {option[0]: option[-1] for option in reversed(options)}
    return [labels.get(stored_value, stored_value) for stored_value in values]


def _list_elements(value: object) -> list[object]:
    return [entry.get_object() for entry in value] if isinstance(value, ArrayObject) else [value]


def _convert_to_text(value: object) -> str:
    if isinstance(value, StreamObject):
        value = create_string_object(value.get_data())
    if isinstance(value, bytes):
        # pypdf returns as bytes a string that is not valid in a PDF text encoding.
        value = value.decode("latin-1")
    text = str(value) if isinstance(value, str | int | float) else ""
    return "\n".join(text.replace("\t", " ").replace("\0", "").splitlines())
