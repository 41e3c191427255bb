"""Applies the default visibility of optional content (ISO 32000-1, 8.11).

The visibility is stored in the catalog, which is lost when a page is copied.
"""

import re
import zlib
from io import BytesIO

from pypdf.generic import (
    ArrayObject,
    DictionaryObject,
    NameObject,
    StreamObject,
)

from liasse.pdf.normalization.content_streams import (
    Operation,
    parse_operations,
    serialize_operations,
)
from liasse.pdf.normalization.objects import (
    erase_xobject,
    get_dictionary,
    get_entry,
    get_list,
    set_encoded_data,
)

_LAYER_OPERANDS = re.compile(rb"/OC\s*(/\S+)\s*\Z")
_PATH_PAINTING_OPERATORS = {b"S", b"s", b"f", b"F", b"f*", b"B", b"B*", b"b", b"b*"}
_DRAWING_OPERATORS = {b"Tj", b"TJ", b"Do", b"sh"}


class Layers:
    def __init__(self, catalog: DictionaryObject) -> None:
        properties = get_dictionary(catalog, "/OCProperties")
        configuration = get_dictionary(properties, "/D")
        self.is_empty = not get_list(properties, "/OCGs")
        self._hidden_ids = {id(group) for group in get_list(configuration, "/OFF")}
        if get_entry(configuration, "/BaseState") == "/OFF":
            visible_ids = {id(group) for group in get_list(configuration, "/ON")}
            self._hidden_ids |= {id(group) for group in get_list(properties, "/OCGs")} - visible_ids

    def is_visible(self, layer: object) -> bool:
        """`layer` is a group, a membership dictionary or a visibility expression."""
        if isinstance(layer, ArrayObject) and layer:
            states = [self.is_visible(operand.get_object()) for operand in layer[1:]]
            return {"/Or": any(states), "/Not": not any(states)}.get(layer[0], all(states))
        if not isinstance(layer, DictionaryObject):
            return True
        if get_entry(layer, "/Type") != "/OCMD":
            view_state = get_entry(get_dictionary(layer, "/Usage", "/View"), "/ViewState")
            return id(layer) not in self._hidden_ids and view_state != "/OFF"
        if "/VE" in layer:
            return self.is_visible(get_entry(layer, "/VE"))
        states = [self.is_visible(group) for group in get_list(layer, "/OCGs")]
        by_policy = {"/AllOn": all(states), "/AnyOff": not all(states), "/AllOff": not any(states)}
        return not states or by_policy.get(str(get_entry(layer, "/P")), any(states))

    def filter_operations(
        self, operations: list[Operation], resources: DictionaryObject
    ) -> list[Operation]:
        """Remove what hidden layers draw. Their changes to the graphics state still apply."""
        if self.is_empty:
            return operations
        properties = get_dictionary(resources, "/Properties")
        filtered: list[Operation] = []
        visibility_stack: list[bool] = []
        for operands, operator in operations:
            if operator == b"BDC" and (match := _LAYER_OPERANDS.search(operands)):
                name = NameObject.read_from_stream(BytesIO(match[1]), None)
                visibility_stack.append(self.is_visible(get_entry(properties, name)))
                operands, operator = b"\n/Span ", b"BMC"
            elif operator in (b"BDC", b"BMC"):
                visibility_stack.append(True)
            elif operator == b"EMC" and visibility_stack:
                visibility_stack.pop()
            elif not all(visibility_stack):
                operands, operator = _hide_operation(operands, operator)
            filtered.append((operands, operator))
        return filtered

    def filter_xobject(self, xobject: StreamObject, page_resources: DictionaryObject) -> None:
        if self.is_empty:
            return
        if not self.is_visible(get_entry(xobject, "/OC")):
            erase_xobject(xobject)
        elif get_entry(xobject, "/Subtype") == "/Form":
            resources = get_dictionary(xobject, "/Resources") or page_resources
            operations = self.filter_operations(parse_operations(xobject.get_data()), resources)
            content = serialize_operations(operations)
            set_encoded_data(xobject, zlib.compress(content), "/FlateDecode")
        xobject.pop("/OC", None)


def _hide_operation(operands: bytes, operator: bytes) -> Operation:
    if operator in _PATH_PAINTING_OPERATORS:
        return b"\n", b"n"
    if operator in (b"'", b'"'):
        return b"\n", b"T*"
    if operator in _DRAWING_OPERATORS or operator.startswith(b"BI"):
        return b"\n", b""
    return operands, operator
