async def get_summary(viewer, document_path):
    return (await viewer.get_json(document_path))["review"]


async def test_count_leaves_out_replies_and_closed_threads(liam, document_path, add_comment):
    open_thread = await add_comment(liam)
    await add_comment(liam, parentId=open_thread["id"])
    resolved_thread, deleted_thread = await add_comment(liam), await add_comment(liam)
    await liam.put(f"/comments/{resolved_thread['id']}/resolution", resolution="resolved")
    await liam.delete(f"/comments/{deleted_thread['id']}")
    assert (await get_summary(liam, document_path))["openCommentCount"] == 1


async def test_quotes_leave_out_outdated_ones(owner, document, document_path, add_comment):
    await add_comment(owner, anchorText="Invoices")
    await add_comment(owner, anchorText="45 days")
    await owner.save_version(document, "<p>Invoices are due on delivery.</p>")
    quotes = (await get_summary(owner, document_path))["quotes"]
    assert [quote["anchorText"] for quote in quotes] == ["Invoices"]


async def test_progress_counts_approvals(
    owner, liam, priya, document_path, request_approval, post_decision
):
    approval = await request_approval(priya, owner, liam)
    await post_decision(liam, approval)
    assert (await get_summary(owner, document_path))["pendingApproval"] == {
        "id": approval["id"],
        "approvedCount": 1,
        "approverCount": 2,
        "isWaitingForViewer": True,
    }
