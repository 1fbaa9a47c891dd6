from hypothesis import settings

pytest_plugins = ["tests.fixtures.server", "tests.fixtures.accounts", "tests.fixtures.bookings"]

settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
settings.load_profile("seeded")
