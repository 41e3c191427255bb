from pathlib import Path

from jinja2 import Environment, FileSystemLoader, StrictUndefined

from liasse.languages import Language

_environment = Environment(
    loader=FileSystemLoader(Path(__file__).parent),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(path: str, language: Language, **context: object) -> str:
    """Render the template at `path`, relative to this package.

    Templates write each text in both languages, with `select_text(fr=…, en=…)`.
    """
    template = _environment.get_template(path)
    return template.render(language=language, select_text=language.select_text, **context)
