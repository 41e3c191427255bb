import json
from pathlib import Path

from liasse.app import create_api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    return json.dumps(create_api().openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
