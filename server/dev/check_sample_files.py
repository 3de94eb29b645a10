"""Uploads the files that a directory's manifest.json lists, and searches for their terms.

The manifest is a list of {name, expected_terms: [{term}], unexpected_terms?, requires_ocr?,
password?}. The exit status is 1 if a term is wrong for any reason other than OCR.
"""

import argparse
import asyncio
import json
from pathlib import Path

from dev.api_user import ApiUser, Json
from dev.deployment import open_deployment

PROCESSING_TIMEOUT_SECONDS = 600


async def wait_until_processed(owner: ApiUser, document: Json) -> None:
    async with asyncio.timeout(PROCESSING_TIMEOUT_SECONDS):
        while True:
            if (await owner.get_json(f"/documents/{document['id']}"))[
                "processingStatus"
            ] != "pending":
                return
            await asyncio.sleep(0.2)


async def is_found(owner: ApiUser, document: Json, term: str) -> bool:
    """Searches for the exact phrase, so that a partial or corrected match does not count."""
    result = await owner.get_json("/search", q=f'"{term.strip("“”")}"', limit=100)
    return any(item["id"] == document["id"] for item in result["items"])


async def list_problems(owner: ApiUser, document: Json, entry: Json) -> list[str]:
    if "password" in entry:
        return [] if await is_found(owner, document, entry["name"]) else ["not found by its name"]
    missing_terms = [
        f"missing {expected['term']!r}"
        for expected in entry["expected_terms"]
        if not await is_found(owner, document, expected["term"])
    ]
    unexpected_terms = [
        f"unexpected {term!r}"
        for term in entry.get("unexpected_terms", [])
        if await is_found(owner, document, term)
    ]
    return missing_terms + unexpected_terms


async def check_directory(directory: Path) -> bool:
    entries = json.loads((directory / "manifest.json").read_bytes())
    failure_count = ocr_miss_count = 0
    async with open_deployment(worker_count=1) as deployment:
        owner = await deployment.create_owner()
        documents = [
            await owner.upload_document(entry["name"], (directory / entry["name"]).read_bytes())
            for entry in entries
        ]
        for entry, document in zip(entries, documents, strict=True):
            await wait_until_processed(owner, document)
            problems = await list_problems(owner, document, entry)
            if problems and entry.get("requires_ocr"):
                ocr_miss_count += len(problems)
                print(f"OCR miss  {entry['name']}: {', '.join(problems)}")
            elif problems:
                failure_count += len(problems)
                print(f"FAILED    {entry['name']}: {', '.join(problems)}")
            else:
                print(f"ok        {entry['name']}")
    print(f"{len(entries)} files, {failure_count} failures, {ocr_miss_count} OCR misses")
    return failure_count == 0


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("directory", type=Path)
    raise SystemExit(0 if asyncio.run(check_directory(parser.parse_args().directory)) else 1)
