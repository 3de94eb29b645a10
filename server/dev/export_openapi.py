import json
from pathlib import Path

from sheaf.application import create_routed_app

if __name__ == "__main__":
    document = json.dumps(create_routed_app().openapi(), indent=2, ensure_ascii=False)
    (Path(__file__).parents[1] / "openapi.json").write_text(document + "\n", encoding="utf-8")
