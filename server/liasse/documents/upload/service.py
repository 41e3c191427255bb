import hashlib

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from liasse.database.transaction import Transaction
from liasse.documents.intake import IncomingFile, check_file_size
from liasse.documents.models import DocumentSource
from liasse.documents.parsing import REQUEST_PARSER_TIMEOUT_SECONDS, convert_parser_errors
from liasse.documents.schemas import UploadFields
from liasse.documents.upload.decoding import decode_text
from liasse.documents.upload.multipart import Part
from liasse.errors import ApiError, ErrorCode, InvalidFieldError
from liasse.pdf.scan import assemble_scan

MAX_SCAN_PAGE_COUNT = 100


def build_incoming_file(transaction: Transaction, parts: list[Part]) -> IncomingFile:
    fields = _parse_fields([part for part in parts if part.name != "file"])
    file_parts = [part for part in parts if part.name == "file"]
    source = DocumentSource(fields.source)
    max_file_count = MAX_SCAN_PAGE_COUNT if source is DocumentSource.SCAN else 1
    if not file_parts:
        raise InvalidFieldError("file", "missing", "The body has no part named file.")
    if len(file_parts) > max_file_count:
        message = f"{len(file_parts)} file parts exceed {max_file_count} for source={source}."
        raise InvalidFieldError("file", "too_many_parts", message)
    check_file_size(sum(part.size_bytes for part in file_parts))
    contents = [part.read_content() for part in file_parts]
    if fields.sha256:
        _verify_checksums(contents, fields.sha256)

    is_scan = source is DocumentSource.SCAN
    return IncomingFile(
        content=_assemble_pages(transaction, contents, fields) if is_scan else contents[0],
        file_name="Scan" if is_scan else file_parts[0].file_name,
        source=source,
        metadata=fields,
        password=fields.password,
        document_id=fields.id,
    )


def _parse_fields(parts: list[Part]) -> UploadFields:
    values = {part.name: decode_text(part.read_content()) for part in parts}
    values = {name: text if name == "password" else text.strip() for name, text in values.items()}
    try:
        return UploadFields.model_validate({name: text for name, text in values.items() if text})
    except ValidationError as error:
        failures = [{**failure, "loc": ("body", *failure["loc"])} for failure in error.errors()]
        raise RequestValidationError(failures) from error


def _verify_checksums(contents: list[bytes], expected_checksums: str) -> None:
    checksums = ",".join(hashlib.sha256(content).hexdigest() for content in contents)
    if checksums != expected_checksums.lower():
        raise ApiError(ErrorCode.CHECKSUM_MISMATCH, "sha256 does not match the received content.")


def _assemble_pages(transaction: Transaction, pages: list[bytes], fields: UploadFields) -> bytes:
    rotations = [0] * len(pages)
    if fields.rotations:
        rotations = [int(degrees) for degrees in fields.rotations.split(",")]
    if len(rotations) != len(pages):
        message = f"rotations has {len(rotations)} values for {len(pages)} pages."
        raise InvalidFieldError("rotations", "length_mismatch", message)
    with convert_parser_errors():
        return transaction.services.parser_pool.run_function(
            assemble_scan,
            pages,
            rotations,
            timeout_seconds=REQUEST_PARSER_TIMEOUT_SECONDS + len(pages),
        )
