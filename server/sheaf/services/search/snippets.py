"""Chooses the passage of each hit that shows best why it matched."""

from collections.abc import Collection
from typing import Any, Literal, NamedTuple

from sqlalchemy import Row, text
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.content.query_parser import ParsedQuery
from sheaf.services.search.item_checks import get_phrase_text

PassageRow = Row[*tuple[Any, ...]]

PHRASE_WEIGHT = 100
TERM_WEIGHT = 3
PREFIX_WEIGHT = 2
MAX_WEIGHTED_TEXTS = 40

SCORED_PASSAGES_SQL = """
    SELECT position, source, page_number, is_scanned, comment_id, text, (
        SELECT coalesce(sum(weight), 0)
        FROM unnest(
            CAST(:texts AS text[]), CAST(:weights AS integer[]), CAST(:fields AS text[])
        ) AS weighted_text(text, weight, field)
        WHERE strpos(CASE field
            WHEN 'terms' THEN terms
            WHEN 'words' THEN words || ' '
            ELSE words || (
                SELECT words FROM document_passage
                WHERE key = hit.key AND position = candidate.position + 1
            ) || ' '
        END, weighted_text.text) > 0
    ) AS score
    FROM document_passage AS candidate WHERE key = hit.key AND source <> 'title'
"""
# Of equally good passages the first wins, so the text comes before the comments. The first branch
# of the union stops reading at a passage that has the query's only word.
BEST_PASSAGE_STATEMENT = text(f"""
    SELECT
        hit.key, passage.*, author.id AS author_id, author.display_name AS author_name,
        author.kind AS author_kind,
        (
            SELECT text FROM document_passage
            WHERE :has_phrases AND key = hit.key AND position = passage.position + 1
        ) AS next_text
    FROM unnest(CAST(:keys AS integer[])) AS hit(key)
    JOIN LATERAL (
        (
            SELECT * FROM ({SCORED_PASSAGES_SQL}) AS scored
            WHERE :has_one_word AND score >= {TERM_WEIGHT} ORDER BY position LIMIT 1
        )
        UNION ALL ({SCORED_PASSAGES_SQL} ORDER BY score DESC, position LIMIT 1)
        LIMIT 1
    ) AS passage ON true
    LEFT JOIN LATERAL (
        SELECT member.id, display_name, kind FROM comment JOIN member ON member.id = author_id
        WHERE passage.comment_id IS NOT NULL AND comment.id = passage.comment_id LIMIT 1
    ) AS author ON true
""")


class WeightedText(NamedTuple):
    """A text that adds `weight` to a passage with it. A phrase can end in the next passage."""

    text: str
    weight: int
    field: Literal["terms", "words", "words_with_next"]


async def load_best_passages(
    session: AsyncSession, document_keys: Collection[int], query: ParsedQuery
) -> dict[int, PassageRow]:
    weighted_texts = _list_weighted_texts(query)[:MAX_WEIGHTED_TEXTS]
    parameters = {
        "keys": list(document_keys),
        "texts": [entry.text for entry in weighted_texts],
        "weights": [entry.weight for entry in weighted_texts],
        "fields": [entry.field for entry in weighted_texts],
        "has_phrases": bool(query.phrases),
        "has_one_word": len(query.words) == 1 and not query.phrases,
    }
    rows = (await session.execute(BEST_PASSAGE_STATEMENT, parameters)).all()
    return {row.key: row for row in rows}


def _list_weighted_texts(query: ParsedQuery) -> list[WeightedText]:
    weighted_texts = []
    for phrase_text in map(get_phrase_text, query.phrases):
        weighted_texts.append(WeightedText(phrase_text, PHRASE_WEIGHT, "words"))
        weighted_texts.append(WeightedText(phrase_text, PHRASE_WEIGHT // 2, "words_with_next"))
    for word in query.words:
        if word.is_optional:
            continue
        terms = (word.term, *word.corrected_terms)
        weighted_texts += [WeightedText(f" {term} ", TERM_WEIGHT, "terms") for term in terms]
        if word.is_text_prefix:
            weighted_texts.append(WeightedText(f" {word.word}", PREFIX_WEIGHT, "words"))
            weighted_texts += [
                WeightedText(f" {stem} ", PREFIX_WEIGHT, "terms") for stem in word.completion_stems
            ]
    return weighted_texts
