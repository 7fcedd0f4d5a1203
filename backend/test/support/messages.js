import { readData } from "./factories.js";

export const requestMessage = (sender, campaign, body) =>
    sender.post(`/campaigns/${campaign.id}/messages`, { body });

export const sendMessage = (sender, campaign, body = "When do the ads start?") =>
    readData(requestMessage(sender, campaign, body));

/** Sends "Message 1" to "Message <count>" in order, with `prefix` in place of "Message". */
export const sendNumberedMessages = async (sender, campaign, count, prefix = "Message") => {
    const messages = [];
    for (let number = 1; number <= count; number += 1) {
        messages.push(await sendMessage(sender, campaign, `${prefix} ${number}`));
    }
    return messages;
};

export const fetchMessages = (reader, campaign) =>
    readData(reader.get(`/campaigns/${campaign.id}/messages`));

export const fetchConversation = (reader, campaign) =>
    readData(reader.get(`/campaigns/${campaign.id}/conversation`));

export const markRead = (reader, message) =>
    readData(
        reader.post(`/campaigns/${message.campaign_id}/messages/read`, { message_id: message.id }),
    );
