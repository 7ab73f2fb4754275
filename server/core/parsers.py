from collections.abc import Mapping
from typing import IO, Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser

MAX_JSON_DEPTH = 20


def exceeds_depth(document: Any, max_depth: int) -> bool:
    """Return whether arrays and objects in `document` nest more than `max_depth` levels."""
    containers = [document] if isinstance(document, dict | list) else []
    for _ in range(max_depth):
        containers = [
            child
            for container in containers
            for child in (container.values() if isinstance(container, dict) else container)
            if isinstance(child, (dict, list))
        ]
    return bool(containers)


class DepthLimitedJsonParser(JSONParser):
    """Refuses nesting that would exhaust the stack of the decoder or of a serializer."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        message = f"The body is nested deeper than {MAX_JSON_DEPTH} levels."
        try:
            document = super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError(message) from error
        if exceeds_depth(document, MAX_JSON_DEPTH):
            raise ParseError(message)
        return document
