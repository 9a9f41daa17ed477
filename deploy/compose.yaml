name: margent

services:
  backend:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: .env
    environment:
      # The backend publishes no port, so only the proxy reaches it from these ranges.
      TRUSTED_PROXIES: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
    volumes:
      - models:/models
    deploy:
      replicas: ${REPLICA_COUNT:-1}
    init: true
    read_only: true
    cap_drop: [ALL]
    security_opt: ["no-new-privileges:true"]
    # Longer than the request time limit, so that requests in flight finish.
    stop_grace_period: 35s
    restart: unless-stopped
    # This driver rotates the log.
    logging:
      driver: local

  proxy:
    image: caddy:2.11
    environment:
      DOMAIN: ${DOMAIN:?Set DOMAIN in deploy/.env}
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    depends_on:
      backend:
        condition: service_healthy
    restart: unless-stopped
    logging:
      driver: local

volumes:
  certificates:
  models:
