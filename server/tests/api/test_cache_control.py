async def test_json_response_forbids_caching(api, owner):
    assert (await api(owner).get("/me")).headers["Cache-Control"] == "no-store"
