import pytest

from liasse.shares.phone_numbers import normalize_phone_number


@pytest.mark.parametrize(
    "text",
    [
        "0612345678",
        "06 12 34 56 78",
        "06.12.34.56.78",
        "06-12-34-56-78",
        "6 12 34 56 78",
        "+33 6 12 34 56 78",
        "+33 (0)6 12 34 56 78",
        "+33 06 12 34 56 78",
        "(+33) 612345678",
        "0033 6 12 34 56 78",
        "33612345678",
        "\u202a+33\u00a06\u00a012\u00a034\u00a056\u00a078\u202c",
    ],
)
def test_french_mobile_is_accepted_as_typed(text):
    assert normalize_phone_number(text) == "+33612345678"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("0692 12 34 56", "+262692123456"),
        ("06 90 12 34 56", "+590690123456"),
        ("+32 470 12 34 56", "+32470123456"),
        ("+44 (0)7700 900123", "+447700900123"),
        ("001 (202) 555-0143", "+12025550143"),
    ],
)
def test_overseas_and_foreign_numbers_get_their_country_code(text, expected):
    assert normalize_phone_number(text) == expected


@pytest.mark.parametrize(
    "text", ["", "06 12 34 56", "06 12 34 56 78 9", "+33 6 12 34 56", "01 23 45 67 89", "Camille"]
)
def test_number_that_cannot_receive_an_sms_is_refused(text):
    with pytest.raises(ValueError, match="number must"):
        normalize_phone_number(text)
