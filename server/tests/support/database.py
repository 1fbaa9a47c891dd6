from contextlib import contextmanager

from sqlalchemy import event


async def save_row(session, row):
    session.add(row)
    await session.commit()
    return row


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
