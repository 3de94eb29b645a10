"""Everything that the search index stores about one document or folder."""

from collections.abc import Sequence
from typing import NamedTuple

from sheaf.content.passages import Passage, SourceText, build_passages
from sheaf.content.postings import Posting, compute_postings
from sheaf.content.tokenizer import tokenize_text


class IndexEntry(NamedTuple):
    postings: dict[str, Posting]
    passages: list[Passage]


def build_index_entry(title: str, texts: Sequence[SourceText] = ()) -> IndexEntry:
    sources = [SourceText("title", title), *texts]
    token_lists = [tokenize_text(source.text) for source in sources]
    passages = [
        passage
        for source, tokens in zip(sources, token_lists, strict=True)
        for passage in build_passages(source, tokens)
    ]
    return IndexEntry(compute_postings(token_lists[0], token_lists[1:]), passages)
