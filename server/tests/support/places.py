def search_places(client, text):
    return client.get("/places", params={"q": text}).json()


def search_labels(client, text):
    return [item["label"] for item in search_places(client, text)["items"]]


def search_regions(client, text):
    return [item["region"] for item in search_places(client, text)["items"]]
