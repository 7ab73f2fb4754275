import hashlib


def test_code_of_the_fake_signs_in_to_a_test_account(anonymous_client):
    code = f"apple-parent:{hashlib.sha256(b'nonce').hexdigest()}"

    response = anonymous_client.post("/auth/apple", {"code": code, "nonce": "nonce"})

    assert response.json()["email"] == "apple-parent@moonstep.test"
