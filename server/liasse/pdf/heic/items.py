"""The item tables of a HEIF `meta` box (ISO/IEC 23008-12)."""

from collections import defaultdict
from dataclasses import dataclass, field

from liasse.pdf.errors import build_unreadable_error
from liasse.pdf.heic.boxes import BoxReader

_MAX_EXTENT_COUNT = 100_000


@dataclass
class Item:
    item_type: bytes = b""
    extents: list[memoryview] = field(default_factory=list)
    properties: list[tuple[bytes, BoxReader]] = field(default_factory=list)
    references: dict[bytes, list[int]] = field(default_factory=dict)

    def find_properties(self, box_type: bytes) -> list[BoxReader]:
        return [box.copy() for found_type, box in self.properties if found_type == box_type]

    def get_property(self, box_type: bytes) -> BoxReader:
        boxes = self.find_properties(box_type)
        if not boxes:
            raise build_unreadable_error(f"HEIC item has no {box_type.decode()} property")
        return boxes[0]


Items = defaultdict[int, Item]


def read_items(content: bytes) -> tuple[int, Items]:
    """Return the primary item's id and all items by id."""
    meta = BoxReader(content).get_box(b"meta")
    meta.read_version_and_flags()
    items: Items = defaultdict(Item)
    _read_types(meta.get_box(b"iinf"), items)
    item_data = meta.find_box(b"idat")
    sources = [memoryview(content), memoryview(item_data.read_remainder() if item_data else b"")]
    _read_extents(meta.get_box(b"iloc"), sources, items)
    _read_properties(meta.get_box(b"iprp"), items)
    if references := meta.find_box(b"iref"):
        _read_references(references, items)
    primary = meta.get_box(b"pitm")
    version, _ = primary.read_version_and_flags()
    return primary.read_integer(4 if version else 2), items


def _read_types(box: BoxReader, items: Items) -> None:
    version, _ = box.read_version_and_flags()
    box.read_view(4 if version else 2)  # entry_count
    for _, entry in box.iterate_boxes():
        entry_version, _ = entry.read_version_and_flags()
        item_id = entry.read_integer(4 if entry_version > 2 else 2)
        entry.read_view(2)  # item_protection_index
        items[item_id].item_type = entry.read_code()


def _read_extents(box: BoxReader, sources: list[memoryview], items: Items) -> None:
    """`sources` holds the bytes that each construction method's offsets refer to."""
    version, _ = box.read_version_and_flags()
    offset_size, length_size = divmod(box.read_integer(1), 16)
    base_offset_size, index_size = divmod(box.read_integer(1), 16)
    id_size = 4 if version == 2 else 2
    total_extent_count = 0
    for _ in range(box.read_integer(id_size)):
        item = items[box.read_integer(id_size)]
        construction_method = box.read_integer(2) & 0xF if version else 0
        box.read_view(2)  # data_reference_index
        base_offset = box.read_integer(base_offset_size)
        extent_count = box.read_integer(2)
        total_extent_count += extent_count
        if construction_method >= len(sources) or total_extent_count > _MAX_EXTENT_COUNT:
            raise build_unreadable_error(f"HEIC has {construction_method=}, {total_extent_count=}")
        for _ in range(extent_count):
            box.read_view(index_size if version else 0)
            source = BoxReader(sources[construction_method])
            offset = base_offset + box.read_integer(offset_size)
            source.read_view(offset)
            # A length of 0 means the rest of the source.
            length = box.read_integer(length_size) or len(sources[construction_method]) - offset
            item.extents.append(source.read_view(length))


def _read_properties(box: BoxReader, items: Items) -> None:
    properties = list(box.get_box(b"ipco").iterate_boxes())
    for box_type, associations in box.iterate_boxes():
        if box_type != b"ipma":
            continue
        version, flags = associations.read_version_and_flags()
        # The top bit of an association is its `essential` flag.
        index_size, index_mask = (2, 0x7FFF) if flags & 1 else (1, 0x7F)
        for _ in range(associations.read_integer(4)):
            item = items[associations.read_integer(4 if version else 2)]
            for _ in range(associations.read_integer(1)):
                property_number = associations.read_integer(index_size) & index_mask
                if 1 <= property_number <= len(properties):
                    item.properties.append(properties[property_number - 1])


def _read_references(box: BoxReader, items: Items) -> None:
    version, _ = box.read_version_and_flags()
    id_size = 4 if version else 2
    for reference_type, reference in box.iterate_boxes():
        item = items[reference.read_integer(id_size)]
        item.references[reference_type] = [
            reference.read_integer(id_size) for _ in range(reference.read_integer(2))
        ]
