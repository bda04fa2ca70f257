export default async function dropTemplateDatabase() {
    await globalThis.templateDatabase.drop();
}
