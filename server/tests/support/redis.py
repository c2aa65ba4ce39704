def clear_redis_namespace(context):
    for key in context.redis.keys(f"{context.settings.redis_namespace}:*"):
        context.redis.delete(key)
