"""Fragments that several layouts share."""

from dateutil.relativedelta import relativedelta

from dev.specimens.blocks import Columns, Gap, Panel, Text
from dev.specimens.figures import Signature
from dev.specimens.page import Block

RECIPIENT = Text("*{holder}\n{address}", 10.5)
LEGAL_NOTICE = "{issuer} · Document fictif, sans valeur légale · RCS 000 000 000"
ONE_YEAR = relativedelta(years=1, days=-1)
TEN_YEARS = relativedelta(years=10, days=-1)
FIFTEEN_YEARS = relativedelta(years=15, days=-1)


def build_address_row(sender: str) -> Block:
    return Columns([[Text(sender, 9, "muted")], [Gap(4), RECIPIENT]], (3, 2))


def build_total_panel(label: str, amount: str = "{total} €") -> Block:
    row = Columns([[Text(label, 11, "white")], [Text(f"*{amount}", 20, "white", "right")]], (3, 2))
    return Panel([row], fill="accent")


def build_signature_row(caption: str) -> Block:
    return Columns([[], [caption, Signature()]], (3, 2))
