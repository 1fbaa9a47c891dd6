def get_refusal(response):
    """Return `(status_code, code)` for comparison with an expected refusal."""
    return response.status_code, response.json().get("code")
