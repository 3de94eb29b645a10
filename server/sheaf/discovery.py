import importlib
import pkgutil
from types import ModuleType
from typing import Any


def collect_attributes(package: ModuleType, attribute_name: str) -> list[Any]:
    """Return `attribute_name` of each module in `package` that defines it, in name order."""
    modules = [
        importlib.import_module(f"{package.__name__}.{module.name}")
        for module in pkgutil.iter_modules(package.__path__)
        if not module.name.startswith("_")
    ]
    return [
        getattr(module, attribute_name) for module in modules if hasattr(module, attribute_name)
    ]
