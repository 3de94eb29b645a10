"""SQL expressions that steer PostgreSQL's planner."""

from typing import Any

from sqlalchemy import ColumnElement, Integer, Select, any_, func, literal_column


def is_any_of(column: Any, ids: Select[Any]) -> ColumnElement[bool]:
    """Like IN, but the planner assumes few `ids`, and so looks each one up in an index."""
    condition: ColumnElement[bool] = column == any_(func.array(ids.scalar_subquery()))
    return condition


def inline_integer(value: int) -> ColumnElement[int]:
    """For a LIMIT. With a parameter there, PostgreSQL plans the statement at every execution."""
    return literal_column(f"{value:d}", Integer)
