"""Limits on one build. With the size of a document, they bound its memory."""

# A bundle is stored as a document, so no `max_size_bytes` exceeds this.
MAX_BUNDLE_SIZE_BYTES = 50_000_000
# Bounds the time of a build: twenty times the largest bundle.
MAX_INPUT_SIZE_BYTES = 1_000_000_000
MAX_INPUT_PAGE_COUNT = 5_000
# Burnt pages are slow to render, so they stay in memory for the whole build.
MAX_BURNT_PAGE_COUNT = 100
# For the source being read and the images being decoded: four A4 pages at 300 dpi.
TASK_MEMORY_BUDGET_BYTES = 170_000_000
