from dev.demo.state import Demo

LINKED_TITLES = [
    ("Supply agreement 2027", "Framework contract"),
    ("Supply agreement 2027", "Price list"),
    ("Q1 budget", "Supply agreement 2027"),
    ("Q1 budget", "Travel policy"),
]


async def add_demo_data(demo: Demo) -> None:
    for from_title, to_title in LINKED_TITLES:
        await demo.people["maya"].post_json(
            f"/documents/{demo.documents[from_title]['id']}/links",
            documentId=demo.documents[to_title]["id"],
        )
