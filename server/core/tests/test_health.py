def test_health_is_ok_while_the_database_is_reachable(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}
