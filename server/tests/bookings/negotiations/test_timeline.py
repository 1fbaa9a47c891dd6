def describe_entries(page):
    return [
        (entry["sequenceNumber"], entry_type)
        for entry in page["items"]
        for entry_type in ("message", "proposal", "signature")
        if entry[entry_type]
    ]


async def get_unread_count(actor):
    return (await actor.get_application())["unreadCount"]


async def test_timeline_pages_all_entry_types_newest_first(negotiation):
    actor = negotiation.band_actor
    await actor.send_message("Could you do 500?")
    await negotiation.venue_actor.sign_agreement()
    await actor.send_counter_proposal(fee="500")

    first_page = await actor.get_page("timeline", limit=2)
    last_page = await actor.get_page("timeline", limit=2, cursor=first_page["nextCursor"])

    assert describe_entries(first_page) == [(4, "proposal"), (3, "signature")]
    assert describe_entries(last_page) == [(2, "message"), (1, "proposal")]
    assert last_page["nextCursor"] is None


async def test_unread_count_excludes_own_messages(negotiation):
    await negotiation.band_actor.send_message("one")
    await negotiation.band_actor.send_message("two")

    assert await get_unread_count(negotiation.venue_actor) == 2
    assert await get_unread_count(negotiation.band_actor) == 0


async def test_read_position_leaves_later_messages_unread(negotiation):
    message = await negotiation.band_actor.send_message("one")
    await negotiation.band_actor.send_message("two")

    await negotiation.venue_actor.post_action("read", {"sequenceNumber": message.sequence_number})

    assert await get_unread_count(negotiation.venue_actor) == 1


async def test_read_position_never_decreases(negotiation):
    message = await negotiation.band_actor.send_message("one")
    await negotiation.venue_actor.post_action("read", {"sequenceNumber": message.sequence_number})

    await negotiation.venue_actor.post_action("read", {"sequenceNumber": 0})

    assert await get_unread_count(negotiation.venue_actor) == 0


async def test_read_position_cannot_cover_future_messages(negotiation):
    await negotiation.venue_actor.post_action("read", {"sequenceNumber": 1000})

    await negotiation.band_actor.send_message("one")

    assert await get_unread_count(negotiation.venue_actor) == 1


async def test_reading_thread_marks_its_notifications_read(negotiation):
    message = await negotiation.band_actor.send_message("one")

    await negotiation.venue_actor.post_action("read", {"sequenceNumber": message.sequence_number})

    [notification] = await negotiation.venue_actor.list_notifications("message")
    assert notification["readAt"] is not None
