from contextlib import contextmanager

from sqlalchemy import event, insert, text


async def save_row(session, row):
    session.add(row)
    await session.commit()
    return row


async def insert_rows(session, model, rows):
    """Return the new ids. ANALYZE discards the plans that were cached for a nearly empty table."""
    row_ids = await session.scalars(insert(model).returning(model.id), rows)
    await session.execute(text(f"ANALYZE {model.__tablename__}"))
    await session.commit()
    return row_ids.all()


@contextmanager
def record_statements(database):
    """Yield a list that collects the SQL statements that `database` executes."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(database.engine.sync_engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(database.engine.sync_engine, "before_cursor_execute", record_statement)
