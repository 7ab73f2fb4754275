"""The subset of Markdown that the app's reader renders."""

from django.core.exceptions import ValidationError
from markdown_it import MarkdownIt

# This preset matches the app's parser, and escapes raw HTML.
parser = MarkdownIt("js-default")

UNSUPPORTED_TOKEN_NAMES = {
    "image": "images",
    "table_open": "tables",
    "code_block": "indented code",
    "code_inline": "code",
    "fence": "code",
}


def render_markdown(source: str) -> str:
    return str(parser.render(source))


def validate_markdown(source: str) -> None:
    for block in parser.parse(source):
        for token in [block, *(block.children or [])]:
            if token.type in UNSUPPORTED_TOKEN_NAMES:
                raise ValidationError(f"The app cannot show {UNSUPPORTED_TOKEN_NAMES[token.type]}.")
            href = str(token.attrGet("href"))
            if token.type == "link_open" and not href.lower().startswith(("https://", "http://")):
                raise ValidationError(f"The link “{href}” must start with https:// or http://.")
