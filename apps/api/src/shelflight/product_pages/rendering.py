from http import HTTPStatus

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from shelflight.nutrition.traffic_lights import NUTRIENT_UNITS

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; "
        "img-src 'self' https://images.openfoodfacts.org; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}


def format_amount(value: float | None, unit: str) -> str:
    return "–" if value is None else f"{round(value, 2):,g}\N{NO-BREAK SPACE}{unit}"


_ENVIRONMENT = Environment(
    loader=PackageLoader(__package__),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_ENVIRONMENT.filters["format_amount"] = format_amount
_ENVIRONMENT.globals["NUTRIENT_UNITS"] = NUTRIENT_UNITS


def render_page(template_name: str, status: HTTPStatus, **context: object) -> HTMLResponse:
    html = _ENVIRONMENT.get_template(template_name).render(context)
    return HTMLResponse(html, status, SECURITY_HEADERS)
