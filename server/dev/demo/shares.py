from dev.demo.state import Demo
from dev.share_recipient import Recipient, create_share, format_time_from_now, open_share

MAC_CHROME = "Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) Chrome/130.0 Safari/537.36"
WINDOWS_EDGE = "Mozilla/5.0 (Windows NT 10.0) Chrome/130.0 Safari/537.36 Edg/130.0"


async def add_confirmed_share(demo: Demo) -> None:
    maya = demo.people["maya"]
    with demo.travel_back(hours=20):
        contract = demo.documents["Framework contract"]
        share = await create_share(maya, contract, maxOpeners=2)
    version = share["document"]["currentVersion"]
    with demo.travel_back(hours=19):
        laptop = await open_share(maya.client, share, MAC_CHROME)
        await laptop.post_event("read", versionNumber=version)
    with demo.travel_back(hours=1.2):
        phone = await open_share(maya.client, share, name="Ana Ruiz")
    with demo.travel_back(hours=1.05):
        await phone.post_event("read", versionNumber=version)
    with demo.travel_back(hours=1):
        await phone.post_event("confirm", versionNumber=version)
    with demo.travel_back(hours=0.5):
        await Recipient(maya.client, share, WINDOWS_EDGE).post_event("open")


async def add_demo_data(demo: Demo) -> None:
    maya, documents = demo.people["maya"], demo.documents
    await add_confirmed_share(demo)
    with demo.travel_back(days=3):
        share = await create_share(
            maya, documents["Price list"], recipientLabel="Northwind", maxOpeners=3
        )
        await open_share(maya.client, share, WINDOWS_EDGE)
    with demo.travel_back(days=2):
        await create_share(
            maya,
            documents["Travel policy"],
            recipientLabel="Meridian Travel",
            requireConfirm=False,
            expiresAt=format_time_from_now(days=1),
        )
    with demo.travel_back(hours=3):
        await create_share(
            maya, documents["Supply agreement 2027"], recipientLabel="Baltic Freight", maxOpeners=5
        )
