"""Importing the package registers every table on `Base.metadata`."""

import importlib
import pkgutil

from sheaf.models.base import Base

__all__ = ["Base"]

for module in pkgutil.iter_modules(__path__):
    importlib.import_module(f"{__name__}.{module.name}")
