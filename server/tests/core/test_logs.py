import json


async def test_request_log_omits_the_query_string_and_headers(client, capsys):
    await client.get("/health?lat=30.2672", headers={"Authorization": "Bearer secret"})

    entry = json.loads(capsys.readouterr().out.splitlines()[-1])
    assert entry.keys() == {
        "event",
        "level",
        "timestamp",
        "method",
        "path",
        "status",
        "duration_ms",
    }
    assert entry["path"] == "/health"
