"""Print the OpenAPI document: `python -m orderlane.openapi`."""

import json

from orderlane.main import build_api

if __name__ == "__main__":
    print(json.dumps(build_api().openapi(), indent=2))
