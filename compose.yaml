# One machine: HTTPS, the server and PostgreSQL. Settings come from .env. Never run: see docs/deployment.md.
services:
  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN:?} --to server:8080
    ports: ["80:80", "443:443"]
    volumes: [certificates:/data]
    restart: unless-stopped

  server:
    build: .
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      DATABASE_URL: postgres://scuba:${POSTGRES_PASSWORD:?}@database/scuba
      SECRET: ${SECRET:?}
      TRUST_PROXY: 172.30.0.0/24
    volumes: [photos:/data, backups:/backups]
    depends_on:
      database: { condition: service_healthy }
    init: true
    stop_grace_period: 25s
    restart: unless-stopped

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: scuba
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username scuba
      interval: 5s
    shm_size: 256m
    restart: unless-stopped

networks:
  default:
    ipam:
      config: [{ subnet: 172.30.0.0/24 }]

volumes:
  certificates:
  photos:
  backups:
  database:
