# One machine: PostgreSQL, the server and a TLS proxy. Copy .env.example to .env first.
name: kho-zin

services:
    database:
        image: postgres:15
        restart: unless-stopped
        shm_size: 256mb
        environment:
            POSTGRES_USER: kho_zin
            POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
        volumes:
            - database:/var/lib/postgresql/data
        healthcheck:
            test: pg_isready --host 127.0.0.1 --username kho_zin
            interval: 5s

    server:
        build: .
        restart: unless-stopped
        stop_grace_period: 30s
        depends_on:
            database:
                condition: service_healthy
        environment:
            DATABASE_URL: postgres://kho_zin:${POSTGRES_PASSWORD:?}@database/kho_zin
            TOKEN_SECRET: ${TOKEN_SECRET:?}
            # The server publishes no port, so only this file's private network reaches it.
            TRUSTED_PROXIES: uniquelocal
            SMTP_URL: ${SMTP_URL:?}
            MAIL_FROM: ${MAIL_FROM:?}
            SMS_GATEWAY_URL: ${SMS_GATEWAY_URL:-}
            SMS_GATEWAY_TOKEN: ${SMS_GATEWAY_TOKEN:-}
        volumes:
            - files:/data/files

    proxy:
        image: caddy:2
        restart: unless-stopped
        command: caddy reverse-proxy --from ${DOMAIN:?} --to server:4000
        depends_on:
            - server
        ports:
            - 80:80
            - 443:443
        volumes:
            - certificates:/data

volumes:
    database:
    files:
    certificates:
