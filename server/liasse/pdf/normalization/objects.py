"""Reads PDF objects the way viewers do: an entry of the wrong type counts as absent."""

import zlib
from collections.abc import Iterable, Iterator

from pypdf.generic import (
    ArrayObject,
    DictionaryObject,
    NameObject,
    NullObject,
    PdfObject,
    RectangleObject,
    StreamObject,
)

Rectangle = tuple[float, float, float, float]


def get_entry(dictionary: DictionaryObject, key: str) -> object:
    value = dictionary.get(key)
    resolved = value.get_object() if isinstance(value, PdfObject) else None
    return None if isinstance(resolved, NullObject) else resolved


def get_dictionary(dictionary: DictionaryObject, *keys: str) -> DictionaryObject:
    """Return the dictionary at the path `keys`, or an empty one."""
    for key in keys:
        value = get_entry(dictionary, key)
        dictionary = value if isinstance(value, DictionaryObject) else DictionaryObject()
    return dictionary


def get_list(dictionary: DictionaryObject, key: str) -> list[object]:
    """Return the resolved elements of an entry that is an array or a single value."""
    value = get_entry(dictionary, key)
    if isinstance(value, ArrayObject):
        return [element.get_object() for element in value]
    return [] if value is None else [value]


def get_numbers(dictionary: DictionaryObject, key: str) -> list[float]:
    return [float(value) for value in get_list(dictionary, key) if isinstance(value, int | float)]


def get_number(dictionary: DictionaryObject, key: str, default: float = 0) -> float:
    return next(iter(get_numbers(dictionary, key)), default)


def get_rectangle(dictionary: DictionaryObject, key: str) -> Rectangle | None:
    """Return (left, bottom, right, top), or None if the rectangle has no area."""
    numbers = get_numbers(dictionary, key)
    if len(numbers) != 4:
        return None
    (left, right), (bottom, top) = sorted(numbers[0::2]), sorted(numbers[1::2])
    return (left, bottom, right, top) if left < right and bottom < top else None


def build_dictionary(**entries: PdfObject) -> DictionaryObject:
    return DictionaryObject({NameObject(f"/{key}"): value for key, value in entries.items()})


def iterate_dictionaries(
    roots: Iterable[object], visited_ids: set[int]
) -> Iterator[DictionaryObject]:
    """Yield each dictionary and stream reachable from `roots` and not in `visited_ids`.

    An entry that the caller deletes from a yielded dictionary is not followed.
    """
    pending = list(roots)
    while pending:
        reference = pending.pop()
        value = reference.get_object() if isinstance(reference, PdfObject) else None
        if not isinstance(value, DictionaryObject | ArrayObject) or id(value) in visited_ids:
            continue
        visited_ids.add(id(value))
        if isinstance(value, DictionaryObject):
            yield value
            pending.extend(value.values())
        else:
            pending.extend(value)


def get_encoded_data(stream: StreamObject) -> bytes:
    # The base class's accessors bypass the stream's filters.
    return StreamObject.get_data(stream)


def set_encoded_data(stream: StreamObject, encoded: bytes, filter_name: str | None = None) -> None:
    """Replace the stored bytes, and also the filter chain if `filter_name` is given."""
    StreamObject.set_data(stream, encoded)
    stream.decoded_self = None
    if filter_name:
        stream[NameObject("/Filter")] = NameObject(filter_name)
        stream.pop("/DecodeParms", None)


def erase_xobject(xobject: StreamObject) -> None:
    """Turn `xobject` into an empty form, so that the operations that draw it stay valid."""
    xobject.clear()
    xobject.update(
        build_dictionary(Subtype=NameObject("/Form"), BBox=RectangleObject((0, 0, 1, 1)))
    )
    set_encoded_data(xobject, zlib.compress(b""), "/FlateDecode")
