from tests.support.photos import upload_photo

COMPLETE_LABEL = {
    "category": "Potato chips",
    "ingredients": "Potatoes, sunflower oil, whey, salt.",
    "servingSizeG": 25,
    "per100g": {
        "energyKcal": 520,
        "fatG": 32,
        "carbohydrateG": 52,
        "sugarG": 2,
        "sodiumMg": 480,
        "proteinG": 6,
    },
}


def post_request(client, account, photo_keys, **fields):
    body = {"name": "Ridge Cut Zigzags", "photoKeys": photo_keys} | fields
    return client.post("/requests", json=body, headers=account.headers)


def create_request(client, account, **fields):
    response = post_request(client, account, [upload_photo(client, account)], **fields)
    return response.raise_for_status().json()


def list_own_requests(client, account):
    return client.get("/requests/mine", headers=account.headers).json()["items"]


def approve_request(client, curator, request):
    return client.post(f"/curator/requests/{request['id']}/approve", headers=curator.headers)


def reject_request(client, curator, request, reason="The photo is blurred."):
    path = f"/curator/requests/{request['id']}/reject"
    return client.post(path, json={"reason": reason}, headers=curator.headers)


def update_product(client, curator, product_id, **fields):
    return client.patch(f"/curator/products/{product_id}", json=fields, headers=curator.headers)


def publish_product(client, curator, product_id):
    return client.post(f"/curator/products/{product_id}/publish", headers=curator.headers)


def publish_request(client, curator, request, **fields):
    """Approve `request`, complete its draft, publish it and return the product."""
    product_id = approve_request(client, curator, request).json()["productId"]
    update_product(client, curator, product_id, **COMPLETE_LABEL | fields).raise_for_status()
    return publish_product(client, curator, product_id).raise_for_status().json()
