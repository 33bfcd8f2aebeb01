REVIEW_TEXT = "Crunchy and not too sweet."


def post_review(client, account, product_id, rating=5, text=REVIEW_TEXT):
    body = {"rating": rating, "text": text}
    return client.post(f"/products/{product_id}/reviews", json=body, headers=account.headers)


def create_review(client, account, product_id, rating=5):
    return post_review(client, account, product_id, rating).raise_for_status().json()


def put_review(client, account, review, rating):
    body = {"rating": rating, "text": REVIEW_TEXT}
    return client.put(f"/reviews/{review['id']}", json=body, headers=account.headers)


def report_review(client, account, review):
    return client.post(f"/reviews/{review['id']}/report", headers=account.headers)


def hide_review(client, curator, review):
    client.post(f"/curator/reviews/{review['id']}/hide", headers=curator.headers).raise_for_status()


def list_reviews(client, product_id):
    return client.get(f"/products/{product_id}/reviews").json()["items"]


def get_rating_summary(client, product_id):
    product = client.get(f"/products/{product_id}").json()
    return product["averageRating"], product["reviewCount"]
