"""Renders an email from the pair of templates `<name>.txt` and `<name>.html` in this package."""

from typing import Any

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from sheaf.adapters.mailer import Email

_environment = Environment(
    loader=PackageLoader("sheaf", "emails"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_email(
    name: str, recipient: str, subject: str, headers: dict[str, str] | None = None, **context: Any
) -> Email:
    return Email(
        recipient=recipient,
        subject=subject,
        text=_environment.get_template(f"{name}.txt").render(context),
        html=_environment.get_template(f"{name}.html").render(context, subject=subject),
        headers=headers or {},
    )
