from typing import Any

from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


class ApiJsonParser(JSONParser):
    def parse(self, stream: Any, media_type: str | None = None, parser_context: Any = None) -> Any:
        if parser_context["encoding"].lower() == "utf-8":
            # Windows tools start UTF-8 with a byte order mark, which this codec skips.
            parser_context = {**parser_context, "encoding": "utf-8-sig"}
        try:
            return super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            # DRF would answer 500, which phones retry indefinitely.
            raise ParseError("The JSON body is nested too deeply.") from error
