def get_status_and_code(response):
    return response.status_code, response.json()["code"]
