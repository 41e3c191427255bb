"""Values that clients send by mistake, or that sit at the edge of a type or a column."""

TEXTS = [
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "valid length \udfff password",
    "a\r\nBcc: b@example.com",
    "😀" * 200,
    "\ufdfa" * 100,
    "\u202e\u200b",
    "٣٤٥٦",
    "²²²²",
    "'\"%_\\<b>{0}%s",
    "../..",
    "x" * 70_000,
    "9" * 5000,
    "-1",
    "é" * 64 + "@example.com",
    "ABCDEFAB-0000-4000-8000-00000000000A",
]
DATES = [
    "0000-00-00",
    "0001-01-01",
    "1900-01-01",
    "2200-12-31",
    "9999-12-31",
    "2027-02-30",
    "0000-01",
    "9999-12",
    "0001-01-01T00:00:00+23:59",
    "1900-01-01T00:00:00+23:59",
    "2200-12-31T23:59:59.999999-23:59",
    "9999-12-31T23:59:59-23:59",
    "2027-03-28T02:30:00",
    "00010101T000000.000000Z_\0",
    "99991231T235959.999999Z_😀",
]
NUMBERS = [-1, 0, 1.5, 2**31, 2**63, -(2**63), 10**30, 1e308, float("nan"), float("inf")]
STRUCTURES = [None, True, [], {}, [None], [[]], {"\ud800": 1}, ["\ud800"], ["\0"], ["a"] * 5000]
VALUES = [*TEXTS, *NUMBERS, *STRUCTURES]

JSON_BODIES = [
    b"",
    b"null",
    b"[]",
    b'"text"',
    b'{"a":',
    b"\xff\xfe\xfd",
    b'{"\\ud800": 1}',
    b"[" * 100_000,
    b'{"a": %s}' % (b"9" * 5000),
    b" " * 1_000_001,
]
CONTENT_TYPES = [
    "",
    "text/plain",
    "application/json; charset=utf-16",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=",
    "multipart/form-data; boundary=b",
    "multipart/form-data; boundary=b; charset=unknown",
    "multipart/form-data; boundary=" + "b" * 1000,
    "multipart/form-data; boundary*=unknown''%ff",
]


def corrupt_bytes(generator, content):
    """Replace one random span of `content` with random bytes, or with a copy of another span."""
    start, source = generator.randrange(len(content)), generator.randrange(len(content))
    replacement = generator.choice([b"", generator.randbytes(4), content[source : source + 40]])
    return content[:start] + replacement + content[start + generator.randrange(20) :]
