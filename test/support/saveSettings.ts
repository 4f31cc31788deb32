export async function saveSettings(phone, settings) {
  for (const [name, value] of Object.entries(settings)) {
    await phone.save('settings', name, { name, value });
  }
}
