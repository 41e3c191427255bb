"""The layouts of the specimens, as data."""
