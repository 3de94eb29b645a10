from sheaf.adapters.mailer import Email
from sheaf.emails import render_email
from sheaf.models.companies import Member
from sheaf.models.follow_rules import DeliveryMode
from sheaf.schemas.activity import FeedItem
from sheaf.services.activity.items import LoadedItem
from sheaf.services.activity.sentences import format_count
from sheaf.services.activity.unsubscribe import create_unsubscribe_token
from sheaf.settings import Settings

MAX_LISTED_ITEMS = 50


def _list_facts(item: FeedItem) -> list[str]:
    facts = [item.detail or ""]
    if change := item.version_change:
        facts.append(f"v{change.from_version} → v{change.to_version}")
        if change.added_word_count or change.removed_word_count:
            facts.append(f"+{change.added_word_count} −{change.removed_word_count} words")
    return [fact for fact in [*facts, item.reason] if fact]


def _build_subject(member: Member, items: list[LoadedItem], mode: DeliveryMode) -> str:
    updates = f"{format_count(len(items), 'update')} in {member.company.name}"
    if mode == "digest":
        return f"Your daily summary: {updates}"
    return items[0].item.text if len(items) == 1 else updates


def build_activity_email(
    settings: Settings, member: Member, items: list[LoadedItem], mode: DeliveryMode
) -> Email:
    token = create_unsubscribe_token(settings, member.id)
    unsubscribe_url = f"{settings.public_url}/unsubscribe/{token}"
    return render_email(
        "activity",
        member.email,
        _build_subject(member, items, mode),
        headers={
            "List-Unsubscribe": f"<{unsubscribe_url}>",
            "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            "Auto-Submitted": "auto-generated",
        },
        entries=[
            {
                "item": loaded.item,
                "facts": " · ".join(_list_facts(loaded.item)),
                "url": f"{settings.public_url}/d/{loaded.row.slug}" if loaded.row.slug else None,
            }
            for loaded in items[:MAX_LISTED_ITEMS]
        ],
        unlisted_count=max(0, len(items) - MAX_LISTED_ITEMS),
        company_name=member.company.name,
        unsubscribe_url=unsubscribe_url,
    )
