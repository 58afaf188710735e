"""Turns a template into a PDF."""

from collections.abc import Mapping
from datetime import date, datetime
from functools import cache, partial
from importlib.resources import files
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_time
from jinja2 import Environment, PackageLoader, StrictUndefined
from weasyprint import CSS, HTML
from weasyprint.text.fonts import FontConfiguration
from weasyprint.urls import URLFetcher, URLFetcherResponse

from ronda.companies.models import Company
from ronda.forms.formatting import format_answer, format_instance_title
from ronda.forms.labels import get_form_title, get_label
from ronda.jobs.context import JobContext
from ronda.media.service import find_logo_key
from ronda.reports.images import load_logo, load_photos
from ronda.reports.markup import ShapeGeometry
from ronda.reports.photo_layout import PhotoLayout
from ronda.reports.texts import REPORT_TEXTS
from ronda.schemas import Language
from ronda.texts import format_long_date, get_locale

# The rest of a job's progress is the page layout, which reports none.
PHOTO_PROGRESS_SHARE = 0.7

_PACKAGE_FILES = files("ronda.reports")
_templates = Environment(
    loader=PackageLoader("ronda.reports"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class ResourceFetcher(URLFetcher):  # type: ignore[misc]
    """Serves `resource:NAME` from memory, and raises `KeyError` for any other URL."""

    def __init__(self, resources: Mapping[str, bytes]) -> None:
        super().__init__()
        self._contents = {f"resource:{name}": content for name, content in resources.items()}

    def fetch(self, url: str, headers: object = None) -> URLFetcherResponse:
        return URLFetcherResponse(url, self._contents[url])


@cache
def _load_stylesheet() -> tuple[CSS, FontConfiguration]:
    fonts = {file.name: file.read_bytes() for file in (_PACKAGE_FILES / "fonts").iterdir()}
    font_configuration = FontConfiguration()
    stylesheet = CSS(
        string=(_PACKAGE_FILES / "templates" / "report.css").read_text(encoding="utf-8"),
        font_config=font_configuration,
        url_fetcher=ResourceFetcher(fonts),
    )
    return stylesheet, font_configuration


def _build_helpers(language: Language, time_zone: ZoneInfo) -> dict[str, object]:
    locale = get_locale(language)

    def format_day(value: date) -> str:
        day = value.astimezone(time_zone) if isinstance(value, datetime) else value
        return format_long_date(day, language)

    def format_timestamp(value: datetime) -> str:
        local_time = value.astimezone(time_zone)
        day_text = format_date(local_time, "medium", locale=locale)
        return f"{day_text}, {format_time(local_time.time(), 'short', locale=locale)}"

    def format_zoned_timestamp(value: datetime) -> str:
        return f"{format_timestamp(value)} {value.astimezone(time_zone).tzname()}"

    return {
        "language": language,
        "translate_text": partial(REPORT_TEXTS.translate_text, language=language),
        "get_form_title": partial(get_form_title, language=language),
        "get_label": partial(get_label, language=language),
        "format_answer": partial(format_answer, language=language),
        "format_instance_title": partial(format_instance_title, language=language),
        "format_day": format_day,
        "format_timestamp": format_timestamp,
        "format_zoned_timestamp": format_zoned_timestamp,
        "ShapeGeometry": ShapeGeometry,
    }


def render_pdf(
    context: JobContext,
    template_name: str,
    *,
    language: Language,
    photo_keys: Mapping[UUID, str],
    variables: Mapping[str, object],
) -> bytes:
    """Render a template under the company's letterhead. `photo_keys` are storage keys by id."""
    company = context.session.get_one(Company, context.access.company_id)
    images = load_photos(
        photo_keys,
        on_progress=lambda fraction: context.report_progress(fraction * PHOTO_PROGRESS_SHARE),
    )
    resources = {str(media_id): image.content for media_id, image in images.items()}
    logo_key = find_logo_key(context.session, company_id=company.id)
    if logo_key and (logo := load_logo(logo_key)):
        resources["logo"] = logo.content

    html = _templates.get_template(template_name).render(
        {**variables, **_build_helpers(language, ZoneInfo(company.time_zone))},
        company=company,
        has_logo="logo" in resources,
        images=images,
        photo_layout=PhotoLayout(images),
    )
    stylesheet, font_configuration = _load_stylesheet()
    document = HTML(string=html, url_fetcher=ResourceFetcher(resources))
    content: bytes = document.write_pdf(stylesheets=[stylesheet], font_config=font_configuration)
    return content
