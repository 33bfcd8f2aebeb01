def post_item(client, account, product_id):
    return client.post("/list", json={"productId": str(product_id)}, headers=account.headers)


def add_item(client, account, product_id):
    return post_item(client, account, product_id).raise_for_status().json()


def patch_item(client, account, item, **fields):
    return client.patch(f"/list/{item['id']}", json=fields, headers=account.headers)


def list_items(client, account):
    return client.get("/list", headers=account.headers).json()["items"]
